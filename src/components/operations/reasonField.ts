/** Why staff made a change: <FormTextField {...reasonField} />. */
export const reasonField = {
  name: 'reason',
  label: 'Reason',
  maxLength: 300,
} as const;
