/** The editor's palette. An imported counter can have any other colour. */
export const COUNTER_COLORS = {
  blue: '#55A8FF',
  teal: '#2CC7D2',
  green: '#3FCB85',
  lime: '#A3D137',
  amber: '#F7B936',
  coral: '#FF8066',
  pink: '#FF7DB5',
  violet: '#AE94FF',
  indigo: '#8598FF',
  slate: '#9AA8BC',
} as const;
