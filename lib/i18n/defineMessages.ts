/** A plural message selects its form by the `count` parameter. Parameters are written `%{name}`. */
export type Message = string | { one: string; other: string };

/** Declares one feature's strings. A key missing from either language is a type error. */
export function defineMessages<Key extends string>(messages: {
  ko: Record<Key, string>;
  en: Record<NoInfer<Key>, Message>;
}): { ko: Record<Key, string>; en: Record<Key, Message> } {
  return messages;
}
