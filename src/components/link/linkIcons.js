export const LINK_ICONS = {
  person: 'person-outline',
  place: 'location-outline',
  item: 'cube-outline',
  tag: 'pricetag-outline',
};
