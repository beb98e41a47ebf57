// Prop names, and the furniture dimensions that poses depend on.
export const SEAT_HEIGHT_CM = 45;
export const TABLE_HEIGHT_CM = 72;
export const COUNTER_HEIGHT_CM = 102;

export const CHAIR_NAMES = ['diningChair', 'schoolChair'] as const;
const HELD_PROP_NAMES = [
  'phone',
  'cup',
  'notebook',
  'openNotebook',
  'card',
  'ticket',
  'passport',
] as const;
export const PROP_NAMES = [
  ...CHAIR_NAMES,
  ...HELD_PROP_NAMES,
  'table',
  'longTable',
  'schoolDesk',
  'counter',
  'laptop',
  'teacup',
  'binders',
  'suitcases',
] as const;

export type HeldPropName = (typeof HELD_PROP_NAMES)[number];
export type PropName = (typeof PROP_NAMES)[number];
