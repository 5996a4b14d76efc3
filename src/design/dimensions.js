export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 };

export const layout = {
  touchTarget: 44,
  buttonHeight: 52,
  rowHeight: 56,
  iconSize: 20,
  selectionBorder: 2,
  columnWidth: 480,
  // Windows wider than this show the app in a centred column.
  wideBreakpoint: 600,
};
