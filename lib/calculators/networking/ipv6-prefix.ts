import { calculatePower } from '@/lib/numbers/big-integer';
import { formatSuperscript } from '@/lib/numbers/superscript';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createNumberOutput,
  createTextOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineIntegerInput, defineOptionalInput, defineTextInput } from '../inputs';
import { findAddressType } from './address-type';
import type { Ipv6AddressDiagram } from './diagrams';
import {
  formatIpv6Address,
  getAddressBounds,
  IPV6_BIT_COUNT,
  listExpandedGroups,
  parseIpv6Network,
  type Ipv6Network,
} from './ipv6';

const DEFAULT_SUBNET_PREFIX_LENGTH = 64;
const MIN_POWER_FORM_EXPONENT = 16;
/** The digits of a larger power of two do not fit on a line. */
const MAX_EXACT_DISPLAY_EXPONENT = 48;

/** The first match applies. */
const ADDRESS_RANGES = {
  unspecified: ['::/128'],
  loopback: ['::1/128'],
  ipv4Mapped: ['::ffff:0:0/96'],
  documentation: ['2001:db8::/32', '3fff::/20'],
  linkLocal: ['fe80::/10'],
  uniqueLocal: ['fc00::/7'],
  multicast: ['ff00::/8'],
  globalUnicast: ['2000::/3'],
};

function createPowerOfTwoOutput(exponent: number): NumberOutput {
  const count = calculatePower(2, exponent).toString();
  const output = createIntegerOutput(count);
  if (exponent < MIN_POWER_FORM_EXPONENT) return output;
  const superscript = formatSuperscript(exponent);
  const power = createTextOutput(`2${superscript}`);
  const display =
    exponent <= MAX_EXACT_DISPLAY_EXPONENT
      ? createTextList([power, output], ' = ')
      : createTextList([power, createNumberOutput(count, { significantDigits: 4 })], ' ≈ ');
  return { ...output, display };
}

function createAddressDiagram(
  { address, prefixLength }: Ipv6Network,
  subnetEndBit: number,
  addressOutputs: Ipv6AddressDiagram['addressOutputs'],
): Ipv6AddressDiagram {
  const fields = [
    { labelKey: 'labels.prefixBits', color: 'accent', startBit: 0, endBit: prefixLength },
    { labelKey: 'labels.subnetBits', color: 'violet', startBit: prefixLength, endBit: subnetEndBit },
    { labelKey: 'labels.interfaceBits', color: 'amber', startBit: subnetEndBit, endBit: IPV6_BIT_COUNT },
  ] as const;
  return {
    type: 'ipv6Address',
    addressOutputs,
    groups: listExpandedGroups(address),
    fields: fields
      .filter(({ startBit, endBit }) => endBit > startBit)
      .map(({ labelKey, ...field }) => ({
        ...field,
        label: createMessage(labelKey, { count: field.endBit - field.startBit }),
      })),
  };
}

export const ipv6Prefix = defineCalculator({
  inputs: {
    address: defineTextInput({
      keyboard: 'code',
      example: '2001:db8:abcd:12::1/48',
      parseText: parseIpv6Network,
    }),
    subnetPrefixLength: defineOptionalInput(defineIntegerInput({ min: 0, max: IPV6_BIT_COUNT })),
  },
  compute({ address: network, subnetPrefixLength }) {
    const { address, prefixLength } = network;
    if (subnetPrefixLength !== undefined && subnetPrefixLength < prefixLength) {
      return createFieldError('subnetPrefixLength', 'subnetShorterThanPrefix', { prefixLength });
    }

    const { first, last } = getAddressBounds(network);
    const subnetLength = subnetPrefixLength ?? DEFAULT_SUBNET_PREFIX_LENGTH;
    const subnetBitCount = subnetLength - prefixLength;
    const subnetCount = subnetBitCount >= 0 ? createPowerOfTwoOutput(subnetBitCount) : undefined;
    const addressType = createVerdictOutput(findAddressType(address, ADDRESS_RANGES) ?? 'reserved');
    const addressOutputs = {
      compressedAddress: createTextOutput(formatIpv6Address(address)),
      expandedAddress: createTextOutput(listExpandedGroups(address).join(':')),
      lastAddress: createTextOutput(formatIpv6Address(last)),
    };

    return {
      primaryKey: 'networkCidr',
      outputs: {
        networkCidr: createTextOutput(`${formatIpv6Address(first)}/${prefixLength}`),
        ...addressOutputs,
        addressCount: createPowerOfTwoOutput(IPV6_BIT_COUNT - prefixLength),
        subnetCount,
        addressType,
      },
      summary:
        subnetBitCount > 0
          ? createTextList([addressType, createMessage('summary', { subnetLength })])
          : addressType,
      cardDetail: addressType,
      detailKeys: ['addressCount', 'subnetCount'],
      getVisuals: () => [createAddressDiagram(network, Math.max(prefixLength, subnetLength), addressOutputs)],
    };
  },
});
