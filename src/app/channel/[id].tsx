export { ChannelScreen as default } from '@/features/playlist/channel-screen';
