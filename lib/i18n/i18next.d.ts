import 'i18next';
import type * as english from '@/locales/en';

type InterfaceNamespace =
  | 'common'
  | 'calculator'
  | 'catalog'
  | 'converters'
  | 'dashboard'
  | 'history'
  | 'period'
  | 'settings'
  | 'tracks';

// tsc checks the keys of interface text. Calculator text is looked up by id, through the Formatter.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Pick<typeof english, InterfaceNamespace>;
  }
}
