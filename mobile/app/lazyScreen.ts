export { loadedOnDemand as lazyScreen } from '@/components/core/loadedOnDemand';
