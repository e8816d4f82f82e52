export { ArrivalScreen as default } from '@/features/links/arrival-screen';
