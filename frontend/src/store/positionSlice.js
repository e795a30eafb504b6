import { metresBetween } from '@askaround/common/distance';
import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

export const MOVED_M = 250;

const initialState = {
  // What distances are measured from: a chosen `town`, or else a fix good to `accuracyM`.
  origin: null,
  town: null,
  accuracyM: 0,
  // Why the device last failed to give its position.
  problem: null,
  // Where the device is now, once that is far enough from the origin to offer a refresh.
  newerFix: null,
};

const measuredFrom = ({ lat, lng, accuracyM = 0 }, rest) => ({
  ...initialState,
  origin: { lat, lng },
  accuracyM,
  ...rest,
});

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    townChosen: (_state, { payload: town }) => measuredFrom(town, { town: town.name }),
    fixChosen: (_state, { payload: { fix, problem = null } }) => measuredFrom(fix, { problem }),
    /** News from the device sets the first origin, and never moves one. */
    deviceReported(state, { payload: { fix, problem = null } }) {
      if (fix && !state.origin) return measuredFrom(fix, { problem });
      state.problem = problem;
      state.newerFix = null;
      if (!fix || state.town) return;

      const metres = metresBetween(state.origin, fix);
      // A loose fix wanders within its accuracy while the device lies still.
      if (metres > Math.max(MOVED_M, fix.accuracyM)) state.newerFix = fix;
      else state.accuracyM = Math.min(state.accuracyM, metres + fix.accuracyM);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { townChosen, fixChosen, deviceReported } = positionSlice.actions;
