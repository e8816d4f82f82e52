export { PlaceLinkScreen as default } from '@/features/links/place-link-screen';
