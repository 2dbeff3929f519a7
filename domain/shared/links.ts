export const LINK_PREFIX = 'peaberry://';
