export { redirectSystemPath } from '@/features/links/system-link';
