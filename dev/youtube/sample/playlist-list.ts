/** The sample catalogue's playlists, besides every channel's uploads. */
export const SAMPLE_PLAYLISTS = {
  lisbon: { id: 'PLsampleLisbon0001', title: 'Five Days in Lisbon' },
  porto: { id: 'PLsamplePorto00001', title: 'A Weekend in Porto' },
  tokyo: { id: 'PLsampleTokyo00001', title: 'First Time in Tokyo' },
  paris: { id: 'PLsampleParis00001', title: 'Paris, Slowly' },
  newYork: { id: 'PLsampleNewYork001', title: 'New York on Foot' },
  huge: { id: 'PLsampleWorld05000', title: 'Around the World in 5,000 Videos' },
  partlyPrivate: { id: 'PLsampleTwoPrivate', title: 'Portugal Shortlist' },
  private: { id: 'PLsampleAllPrivate', title: 'A Private Playlist' },
} as const;
