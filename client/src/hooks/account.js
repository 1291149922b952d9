import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { defaultSettings } from '../store/settings';

export const AccountContext = createContext(null);
export const useAccount = () => useContext(AccountContext);

/** Reads the account's records; store/replica/ledger.js has the shape. */
export const useRecords = (selector) => useStore(useAccount().replica.store, selector);

export const useProfile = () => useRecords((state) => state.profile);
export const useSettings = () => useRecords((state) => state.settings ?? defaultSettings);
