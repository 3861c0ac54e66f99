import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTimeOutput } from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { createMinutesOutput } from '../formulas/minute-outputs';
import { defineIntegerInput, defineModeInput, defineTimeInput } from '../inputs';
import type { SleepOption, SleepTimeline } from './diagrams';

const MIN_SLEEP_MINUTES = 420;

export const sleepCycles = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        wakeAt: { time: defineTimeInput({ example: '07:00', labelKey: 'wakeTime' }) },
        sleepAt: { time: defineTimeInput({ example: '23:00', labelKey: 'bedtime' }) },
      },
    }),
    sleepLatencyMinutes: defineIntegerInput({
      min: 0,
      max: 120,
      example: 15,
      unit: 'minute',
      isHalfWidth: true,
    }),
    cycleMinutes: defineIntegerInput({ min: 70, max: 120, example: 90, unit: 'minute', isHalfWidth: true }),
  },
  compute({ mode, sleepLatencyMinutes, cycleMinutes }) {
    const direction = mode.id === 'wakeAt' ? -1 : 1;
    const createTime = (count: number) =>
      createTimeOutput(mode.time + direction * (sleepLatencyMinutes + count * cycleMinutes));
    const createDuration = (count: number) => createMinutesOutput(count * cycleMinutes);

    const cycleCount = Math.ceil(MIN_SLEEP_MINUTES / cycleMinutes);
    const recommendedTime = createTime(cycleCount);
    const sleepDuration = createDuration(cycleCount);
    const enteredTime = createTimeOutput(mode.time);
    const anchorLabel = createMessage(`anchors.${mode.id}`, { time: enteredTime });

    const createOption = (count: number): SleepOption => ({
      time: createTime(count),
      detail: createTextList([createMessage('labels.cycles', { count }), createDuration(count)]),
      cycleCount: count,
      isRecommended: count === cycleCount,
      warning: count < cycleCount ? createMessage('labels.tooShort') : undefined,
    });
    const createTimeline = (): SleepTimeline => ({
      type: 'sleepTimeline',
      title: createMessage(`titles.${mode.id}`),
      anchor: mode.id === 'wakeAt' ? 'end' : 'start',
      anchorLabel,
      latencyMinutes: sleepLatencyMinutes,
      cycleMinutes,
      options: [cycleCount + 1, cycleCount, cycleCount - 1].map(createOption),
    });

    return {
      primaryKey: 'recommendedTime',
      outputs: {
        recommendedTime,
        cycleCount: createIntegerOutput(cycleCount),
        sleepDuration,
        longerSleepTime: createTime(cycleCount + 1),
        shorterSleepTime: createTime(cycleCount - 1),
      },
      summary: createMessage(`summaries.${mode.id}`, { duration: sleepDuration }),
      cardDetail: createMessage(`options.${mode.id}`),
      detailKeys: [],
      insight: createMessage(`insights.${mode.id}`, { recommendedTime, enteredTime }),
      getVisuals: () => [createTimeline()],
    };
  },
});
