import { useDispatch, useSelector } from 'react-redux';
import type { UserDispatch, UserState } from './userStore';

export const useUserDispatch = useDispatch.withTypes<UserDispatch>();
export const useUserSelector = useSelector.withTypes<UserState>();
