import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Sql } from "@/database/database";
import { defineStoredValue, DEVICE_OWNER_ID } from "@/database/keyValues";
import { storedAccountSettings, updateProfile } from "@/database/profile";
import { DEFAULT_SETTINGS, type DeviceSettings, type Settings } from "@/domain/settings/settings";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData, runOwnerTransaction, writeSyncedData } from "./ownerData";
import type { AppThunk } from "./store";

const storedDeviceSettings = defineStoredValue<Partial<DeviceSettings>>("deviceSettings", {});

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers(builder) {
    const { latencyOffsetMs, defaultProfile } = DEFAULT_SETTINGS;
    builder.addCase(ownerChanged, (state) => ({ ...state, latencyOffsetMs, defaultProfile }));
  },
  selectors: { selectSettings: (state) => state },
});

const { settingsChanged } = settingsSlice.actions;

export const { selectSettings } = settingsSlice.selectors;

async function readSettings(sql: Sql, ownerId: string): Promise<Settings> {
  return {
    ...DEFAULT_SETTINGS,
    ...(await storedDeviceSettings.read(sql, DEVICE_OWNER_ID)),
    ...(await storedAccountSettings.read(sql, ownerId)),
  };
}

async function updateDeviceSettings(sql: Sql, changes: Partial<DeviceSettings>): Promise<void> {
  const settings = await storedDeviceSettings.read(sql, DEVICE_OWNER_ID);
  await storedDeviceSettings.write(sql, DEVICE_OWNER_ID, { ...settings, ...changes });
}

function storeSettings(changes: Partial<Settings>): AppThunk {
  const { latencyOffsetMs, defaultProfile, ...deviceChanges } = changes;
  const accountChanges = {
    ...(latencyOffsetMs !== undefined && { latencyOffsetMs }),
    ...(defaultProfile !== undefined && { defaultProfile }),
  };
  if (Object.keys(accountChanges).length === 0) {
    return runOwnerTransaction((sql) => updateDeviceSettings(sql, deviceChanges));
  }
  return writeSyncedData(async (sql, ownerId) => {
    await updateDeviceSettings(sql, deviceChanges);
    await updateProfile(sql, ownerId, accountChanges);
  });
}

export function loadSettings(): AppThunk {
  return loadOwnerData(readSettings, settingsChanged);
}

/** Applies `changes` at once. If storing them fails, reverts them and rejects. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch) => {
    dispatch(settingsChanged(changes));
    try {
      await dispatch(storeSettings(changes));
    } finally {
      await dispatch(loadSettings());
    }
  };
}
