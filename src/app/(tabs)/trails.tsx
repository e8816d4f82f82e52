export { TrailsScreen as default } from '@/features/trails/trails-screen';
