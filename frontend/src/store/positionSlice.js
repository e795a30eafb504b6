import { metresBetween } from '@askaround/common/distance';
import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

export const MOVED_M = 250;

const initialState = {
  // The point that new searches measure from.
  origin: null,
  // Where `origin` comes from: "device", "town", "pin" or "mapArea".
  source: 'device',
  town: null,
  accuracyM: 0,
  // Why the device last failed to give its position.
  problem: null,
  // A mounted list keeps the origin that it started with until `revision` changes.
  revision: 0,
  // True if `origin` may be out of date, so that the next fix replaces it in mounted lists too.
  isProvisional: false,
  // The previous run's fix, used only if the device fails to give one.
  previousFix: null,
  // `{point, name}` of the last origin that was named, which saves loading the town list at start.
  namedPlace: null,
};

export const isPermissionProblem = (problem) => problem === 'denied' || problem === 'blocked';
const isTransientProblem = (problem) => problem === 'slow' || problem === 'unavailable';

function replaceOrigin(state, { lat, lng, accuracyM = 0 }, fields) {
  const { revision, namedPlace } = state;
  const origin = { lat, lng };
  return { ...initialState, origin, accuracyM, revision: revision + 1, namedPlace, ...fields };
}

const adoptReport = (state, { fix, problem = null }) =>
  replaceOrigin(state, fix, { problem, isProvisional: Boolean(problem) });

function followDevice(state, fix) {
  const metres = metresBetween(state.origin, fix);
  // An imprecise fix drifts within its accuracy while the device is stationary.
  if (metres > Math.max(MOVED_M, fix.accuracyM)) {
    state.origin = { lat: fix.lat, lng: fix.lng };
    state.accuracyM = fix.accuracyM;
    if (state.isProvisional) state.revision += 1;
  } else {
    state.accuracyM = Math.min(state.accuracyM, metres + fix.accuracyM);
  }
}

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    /** Runs once on the stored state. Only a chosen town or pin outlasts a restart. */
    positionRestored(stored) {
      const state = { ...initialState, ...stored };
      // Release 1.0.0 stored no `source`.
      const source = state.town ? 'town' : state.source;
      if (source === 'town' || source === 'pin') return { ...state, source };

      const { origin, accuracyM, problem, namedPlace } = state;
      return {
        ...initialState,
        namedPlace,
        previousFix: origin && source === 'device' ? { ...origin, accuracyM } : state.previousFix,
        problem: isPermissionProblem(problem) ? problem : null,
      };
    },
    townChosen: (state, { payload: town }) =>
      replaceOrigin(state, town, { source: 'town', town: town.name }),
    pinChosen: (state, { payload: point }) => replaceOrigin(state, point, { source: 'pin' }),
    /**
     * A buyer who had chosen a place has no position to return to, so the area becomes their pin.
     */
    mapAreaChosen: (state, { payload: point }) =>
      replaceOrigin(state, point, {
        source: ['town', 'pin'].includes(state.source) ? 'pin' : 'mapArea',
      }),
    fixChosen: (state, { payload: report }) => adoptReport(state, report),
    deviceReported(state, { payload: { fix, problem = null } }) {
      const firstFix = fix ?? (isTransientProblem(problem) ? state.previousFix : null);
      if (firstFix && !state.origin) return adoptReport(state, { fix: firstFix, problem });
      state.problem = problem;
      if (!fix || state.source !== 'device') return;
      followDevice(state, fix);
      if (!problem) state.isProvisional = false;
    },
    originExpired(state) {
      state.isProvisional = true;
    },
    listsRefreshed(state) {
      state.revision += 1;
    },
    placeNamed(state, { payload: namedPlace }) {
      state.namedPlace = namedPlace;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const {
  positionRestored,
  townChosen,
  pinChosen,
  mapAreaChosen,
  fixChosen,
  deviceReported,
  originExpired,
  listsRefreshed,
  placeNamed,
} = positionSlice.actions;
