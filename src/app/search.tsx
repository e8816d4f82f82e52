export { PlaceSearchScreen as default } from '@/features/place-search/place-search-screen';
