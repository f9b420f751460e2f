export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { tag: 6, chip: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;
