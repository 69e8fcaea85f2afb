/** The photos that the viewer pages through: a rest area's latest ones, or those in its chat. */
export interface PhotoAlbum {
  source: 'latest' | 'chat';
  restAreaId: string;
}
