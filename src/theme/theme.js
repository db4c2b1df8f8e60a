export const color = {
  page: '#000000',
  card: '#111111',
  raised: '#161616',
  sheet: '#1A1A1A',
  well: '#262626',
  line: 'rgba(255, 255, 255, 0.15)',
  outline: '#6B7280',
  accent: '#FFCC00',
  accentDeep: '#E6B800',
  accentWash: '#262005',
  onAccent: '#000000',
  text: '#FFFFFF',
  muted: '#A0AAB5',
  good: '#2ED573',
  warn: '#FF8F00',
  bad: '#F44336',
  gold: '#FFD700',
  silver: '#C0C0C0',
  bronze: '#CD7F32',
};

export const font = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  heavy: 'Outfit-ExtraBold',
};

export const type = {
  figure: { fontFamily: font.heavy, fontSize: 28 },
  title: { fontFamily: font.bold, fontSize: 24 },
  large: { fontFamily: font.semiBold, fontSize: 20 },
  heading: { fontFamily: font.bold, fontSize: 18 },
  strong: { fontFamily: font.semiBold, fontSize: 16 },
  input: { fontFamily: font.medium, fontSize: 16 },
  label: { fontFamily: font.medium, fontSize: 14 },
  body: { fontFamily: font.regular, fontSize: 14 },
  caption: { fontFamily: font.medium, fontSize: 12 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 6, control: 10, card: 14, sheet: 20, round: 999 };
export const size = { touch: 44, input: 50, button: 52, content: 640 };

/** How far the system's text size may enlarge ours: in what scrolls, and in fixed bars. */
export const textScale = { content: 2, bar: 1.3 };

/** Arrangements that most screens need. */
export const layout = {
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  list: { padding: space.lg, gap: space.sm, flexGrow: 1 },
  form: { padding: space.lg, gap: space.lg, flexGrow: 1 },
};
