import { useStore } from 'zustand';
import { chatOf } from '../store/chat';
import { useAccount } from './account';

export const useChat = () => chatOf(useAccount());
export const useChatState = (selector) => useStore(useChat().store, selector);
