/** The destinations of the bottom bar, in display order. */
export const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: 'home-variant-outline' },
  { routeName: 'Consumption', labelKey: 'tabs.consumption', icon: 'chart-bar', requiresSite: true },
  {
    routeName: 'Absence',
    labelKey: 'tabs.absence',
    icon: 'bag-suitcase-outline',
    requiresSite: true,
  },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: 'cog-outline' },
];
