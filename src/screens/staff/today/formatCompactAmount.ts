const UNITS = [
  { paise: 1_00_00_000_00, suffix: 'Cr' },
  { paise: 1_00_000_00, suffix: 'L' },
  { paise: 1_000_00, suffix: 'k' },
];
const RUPEE = { paise: 100, suffix: '' };

/** Rupees, rounded down to fit above a bar: `850`, `5.2k`, `52k` or `1.2L`. */
export function formatCompactAmount(amountPaise: number): string {
  const unit = UNITS.find(({ paise }) => amountPaise >= paise) ?? RUPEE;
  const value = Math.floor((amountPaise * 10) / unit.paise) / 10;
  return `${value < 10 ? value : Math.floor(value)}${unit.suffix}`;
}
