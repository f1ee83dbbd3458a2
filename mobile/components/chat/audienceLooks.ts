export const AUDIENCE_LOOKS = {
  store: { icon: 'storefront-outline', hue: 'sky' },
  unit: { icon: 'construct-outline', hue: 'amber' },
} as const;
