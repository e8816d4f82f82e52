export { PlaylistScreen as default } from '@/features/playlist/playlist-screen';
