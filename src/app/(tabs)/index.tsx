export { MapScreen as default } from '@/features/explore/map-screen';
