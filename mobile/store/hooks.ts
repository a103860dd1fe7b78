import { useDispatch, useSelector } from 'react-redux';
import type { AppState, AppStore } from './index';

export const useAppState = useSelector.withTypes<AppState>();
export const useAppAction = useDispatch.withTypes<AppStore['dispatch']>();
