import { createSlice, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

import { defineStoredValue, DEVICE_OWNER_ID } from "@/database/keyValues";
import type { Calibration } from "@/domain/midi/calibration";
import { getKitId } from "@/domain/midi/mapping";
import { createPresetMapping, detectPreset } from "@/domain/midi/presets";
import type { KitIdentity, KitMapping, KitProfile } from "@/domain/midi/types";
import type { KitSource } from "@/services/midi/sourceDiscovery";

import type { AppThunk } from "./store";

/** It describes the hardware around this device, so it stays whoever is signed in. */
type KitData = {
  profiles: KitProfile[];
  calibrations: Calibration[];
  /** The kit that reconnects automatically. */
  lastSource: KitSource | null;
  hasChosenPads: boolean;
};

const EMPTY_DATA: KitData = {
  profiles: [],
  calibrations: [],
  lastSource: null,
  hasChosenPads: false,
};

const storedKitData = defineStoredValue("kitData", EMPTY_DATA);

export const kitSlice = createSlice({
  name: "kit",
  initialState: { data: EMPTY_DATA, hasSaveFailed: false },
  reducers: {
    dataLoaded(state, action: PayloadAction<KitData>) {
      state.data = action.payload;
    },
    saveSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    kitConnected({ data }, action: PayloadAction<KitSource>) {
      data.lastSource = action.payload;
      data.hasChosenPads = false;
    },
    lastSourceCleared({ data }) {
      data.lastSource = null;
    },
    padsChosen({ data }) {
      data.hasChosenPads = true;
    },
    profileChanged({ data }, { payload: profile }: PayloadAction<KitProfile>) {
      const index = data.profiles.findIndex(({ id }) => id === profile.id);
      if (index === -1) data.profiles.push(profile);
      else data.profiles[index] = profile;
    },
    kitForgotten({ data }, { payload: kitId }: PayloadAction<string>) {
      data.profiles = data.profiles.filter(({ id }) => id !== kitId);
      data.calibrations = data.calibrations.filter(({ inputId }) => inputId !== kitId);
      if (data.lastSource && getKitId(data.lastSource) === kitId) data.lastSource = null;
    },
    calibrationMeasured({ data }, { payload: calibration }: PayloadAction<Calibration>) {
      const others = data.calibrations.filter(
        ({ inputId, routeId }) =>
          inputId !== calibration.inputId || routeId !== calibration.routeId,
      );
      data.calibrations = [...others, calibration];
    },
  },
  selectors: {
    selectKitProfiles: ({ data }) => data.profiles,
    selectKitProfile: ({ data }, kitId: string) => data.profiles.find(({ id }) => id === kitId),
    selectCalibrationMs: ({ data }, inputId: string, routeId: string) =>
      data.calibrations.find((entry) => entry.inputId === inputId && entry.routeId === routeId)
        ?.offsetMs ?? null,
    selectLastSource: ({ data }) => data.lastSource,
    selectHasChosenPads: ({ data }) => data.hasChosenPads,
    selectHasKitSaveFailed: (state) => state.hasSaveFailed,
  },
});

const { actions } = kitSlice;

export const {
  selectKitProfiles,
  selectKitProfile,
  selectCalibrationMs,
  selectLastSource,
  selectHasChosenPads,
  selectHasKitSaveFailed,
} = kitSlice.selectors;

export function loadKitData(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const data = await database.runTransaction((sql) => storedKitData.read(sql, DEVICE_OWNER_ID));
    dispatch(actions.dataLoaded(data));
  };
}

/** Never rejects. After a failure the changes stay in effect, and `selectHasKitSaveFailed` is true. */
export function saveKitData(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { data } = getState().kit;
    const [write] = await Promise.allSettled([
      database.runTransaction((sql) => storedKitData.write(sql, DEVICE_OWNER_ID, data)),
    ]);
    dispatch(actions.saveSettled({ hasFailed: write.status === "rejected" }));
  };
}

function applyAndSave(action: UnknownAction): AppThunk {
  return (dispatch) => {
    dispatch(action);
    return dispatch(saveKitData());
  };
}

export function saveKitMapping({ name, transport }: KitIdentity, mapping: KitMapping): AppThunk {
  const id = getKitId({ name, transport });
  const updatedAt = new Date().toISOString();
  return applyAndSave(actions.profileChanged({ ...mapping, id, name, transport, updatedAt }));
}

/** A recognised kit gets its profile at once; any other gets one when the user picks its brand. */
export function recordConnection(source: KitSource): AppThunk {
  return (dispatch, getState) => {
    dispatch(actions.kitConnected(source));
    const isNew = selectKitProfile(getState(), getKitId(source)) === undefined;
    return isNew && detectPreset(source.name)
      ? dispatch(saveKitMapping(source, createPresetMapping(source.name)))
      : dispatch(saveKitData());
  };
}

/** The kit stays saved, but no longer reconnects automatically. */
export function disconnectKit(): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.kit.disconnect();
    return dispatch(applyAndSave(actions.lastSourceCleared()));
  };
}

/** Removes the kit's profile and calibrations, and disconnects it if it is the current kit. */
export function forgetKit(kitId: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    const { link } = services.kit.getState();
    if (link.status !== "idle" && getKitId(link.source) === kitId) services.kit.disconnect();
    return dispatch(applyAndSave(actions.kitForgotten(kitId)));
  };
}

export function choosePads(): AppThunk {
  return applyAndSave(actions.padsChosen());
}

/** Rejects if the calibration could not be stored. It is in effect either way. */
export function saveCalibration(calibration: Calibration): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(applyAndSave(actions.calibrationMeasured(calibration)));
    if (selectHasKitSaveFailed(getState())) {
      throw new Error(`The calibration of input ${calibration.inputId} was not stored.`);
    }
  };
}
