export const STATUS_LOOKS = {
  active: { icon: 'refresh-outline', tone: 'accent' },
  achieved: { icon: 'flag-outline', tone: 'amber' },
  dropped: { icon: 'remove-circle-outline', tone: 'muted' },
} as const;
