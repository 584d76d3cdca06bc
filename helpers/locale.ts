import type {MessageDescriptor} from 'react-intl';

/** The language of each `defaultMessage`. */
export const LOCALE = 'en';

/** One message for each member of a union. */
export type MessageMap<Key extends string> = Record<Key, MessageDescriptor>;
