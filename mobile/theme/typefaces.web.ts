// `loadTypefaces` sets these variables once the fonts have come. Until then one font stands in for all, since each
// name that the browser has to look up among the system's takes time.
export const typefaces = {
  regular: 'var(--regular, system-ui), system-ui',
  medium: 'var(--medium, system-ui), system-ui',
  mono: 'var(--mono, system-ui), system-ui',
  serif: 'var(--serif, system-ui), system-ui',
  icons: 'Ionicons, system-ui',
};
