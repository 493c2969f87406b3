export const spacing = { screen: 20, card: 16 };

export const radii = {
  badge: 8,
  field: 12,
  button: 14,
  card: 16,
  panel: 28,
  pill: 999,
};

export const sizes = { touchTarget: 44, field: 50, button: 52 };

export const cardShadow = '0 2px 8px rgba(15, 23, 42, 0.06)';
