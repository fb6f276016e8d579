import type { Address, Language } from './voice';

export const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'] as const;
export type Plural = Record<(typeof PLURAL_CATEGORIES)[number], string>;

export type Wording = string | Plural;
export type Line = Wording | Record<Address, Wording>;

/**
 * One message in every voice. `en` is its meaning, and names its `{parameters}`.
 * Legal, payment, privacy and deletion text is `formal`: it is Standard Arabic for everyone.
 */
export type Entry =
  | { en: string; msa: Line; ae: Line; gulf?: Line; formal?: never }
  | { en: string; msa: Line; ae?: never; gulf?: never; formal: true };

export type Placeholders<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type TextsIn<Part> = Part extends string
  ? Part
  : { [Key in keyof Part]: TextsIn<Part[Key]> }[keyof Part];

type Undeclared<Given extends Entry> = Exclude<
  Placeholders<TextsIn<Given[Language & keyof Given]>>,
  Placeholders<Given['en']>
>;

/** Refuses an entry whose Arabic uses a parameter that its English does not name. */
export type Checked<Given extends Entry> = [Undeclared<Given>] extends [never]
  ? unknown
  : { unknownParameter: Undeclared<Given> };

declare const parameterNames: unique symbol;

export type Message<Name extends string = never> = {
  key: string;
  entry: Entry;
  [parameterNames]?: Name[];
};

/** A number is written in the chosen digits; a string is direction-isolated. */
export type Values<Name extends string> = {
  [Key in Name]: Key extends 'count' ? number : string | number;
};

export const isAddressed = (line: Line): line is Record<Address, Wording> =>
  typeof line === 'object' && 'neutral' in line;
