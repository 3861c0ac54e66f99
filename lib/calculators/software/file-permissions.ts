import { createMessage, createTextList } from '@/lib/text/display-text';
import { createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { defineOptionalInput, defineTextInput } from '../inputs';
import {
  formatOctalMode,
  formatSymbolicMode,
  hasBit,
  parseMode,
  parseUmask,
  SPECIAL_BITS,
} from './file-mode';

const OTHERS_WRITE_BIT = 0o002;

function classifyRisk(mode: number): 'worldWritable' | 'elevatedExecution' | 'ordinary' {
  if (hasBit(mode, OTHERS_WRITE_BIT) && !hasBit(mode, SPECIAL_BITS.sticky)) return 'worldWritable';
  return hasBit(mode, SPECIAL_BITS.setuid | SPECIAL_BITS.setgid) ? 'elevatedExecution' : 'ordinary';
}

export const filePermissions = defineCalculator({
  inputs: {
    permissions: defineTextInput({ keyboard: 'code', example: '755', parseText: parseMode }),
    umask: defineOptionalInput(defineTextInput({ keyboard: 'number', parseText: parseUmask })),
  },
  compute({ permissions: mode, umask }) {
    const octalMode = formatOctalMode(mode);
    const symbolicMode = createTextOutput(formatSymbolicMode(mode));
    const riskId = classifyRisk(mode);
    const warning = riskId === 'ordinary' ? undefined : createMessage(`notes.${riskId}`);
    const maskedOutputs =
      umask === undefined
        ? {}
        : {
            maskedOctalMode: createTextOutput(formatOctalMode(mode & ~umask)),
            maskedSymbolicMode: createTextOutput(formatSymbolicMode(mode & ~umask)),
          };

    return {
      primaryKey: 'octalMode',
      outputs: {
        octalMode: createTextOutput(octalMode),
        symbolicMode,
        chmodCommand: createTextOutput(`chmod ${octalMode}`),
        riskLevel: createVerdictOutput(riskId),
        ...maskedOutputs,
      },
      summary: createTextList([symbolicMode, createVerdictOutput(riskId)]),
      cardDetail: symbolicMode,
      detailKeys: ['symbolicMode', 'chmodCommand', 'maskedOctalMode', 'maskedSymbolicMode'],
      getVisuals: () => [{ type: 'permissionGrid', mode, warning }],
    };
  },
});
