import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useCopyText } from '@/context/use-copy-text';
import type { InstantTableDiagram } from '@/lib/calculators/software/diagrams';
import { formatInstant, formatIsoOffset, getDeviceOffsetMinutes } from '@/lib/calculators/software/instant';
import { createMessage } from '@/lib/text/display-text';

type RowProps = { labelKey: string; instant: number; offsetMinutes: number };

function ZoneRow({ labelKey, instant, offsetMinutes }: RowProps): ReactNode {
  const { formatText, locale } = useFormatter();
  const copyText = useCopyText();
  const zone = formatText(createMessage(labelKey, { offset: formatIsoOffset(offsetMinutes) }));
  const { date, time } = formatInstant(instant, offsetMinutes, locale);
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="secondaryText">
          {zone}
        </AppText>
        <AppText variant="title">{time}</AppText>
        <AppText>{date}</AppText>
      </View>
      <IconButton
        icon="copy-outline"
        variant="plain"
        label={formatText(createMessage('labels.copyTime', { zone }))}
        onPress={() => copyText(`${date} ${time}`)}
      />
    </View>
  );
}

export function InstantTableView({
  visual: { instant, offsetMinutes },
}: {
  visual: InstantTableDiagram;
}): ReactNode {
  return (
    <ListCard>
      <ZoneRow labelKey="labels.utc" instant={instant} offsetMinutes={0} />
      {offsetMinutes !== undefined && (
        <ZoneRow labelKey="labels.atOffset" instant={instant} offsetMinutes={offsetMinutes} />
      )}
      <ZoneRow
        labelKey="labels.deviceZone"
        instant={instant}
        offsetMinutes={getDeviceOffsetMinutes(instant)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
