import type {CityCharter} from '@guiche/core/api/charter';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A charter in the vault, in so many parts. */
export interface KeptCharter {
  id: string;
  name: string;
  state: string;
  version: string;
  parts: number;
  characters: number;
}

export interface Marks {
  saved: string[];
  recent: string[];
  /** By their text, so a requirement that the city rewrites is unticked. */
  ticked: {serviceId: string; requirement: string}[];
}

interface CharterState {
  /** Last downloaded first. */
  kept: KeptCharter[];
  marks: Record<string, Marks>;
  /** The city of the Serviços tab. */
  chosenId: string | null;
  open: Record<string, CityCharter>;
}

export interface ServiceKey {
  municipalityId: string;
  serviceId: string;
}

const MAX_RECENT = 10;
const NO_MARKS: Marks = {saved: [], recent: [], ticked: []};
const initialState: CharterState = {
  kept: [],
  marks: {},
  chosenId: null,
  open: {},
};

function marksIn(state: CharterState, municipalityId: string): Marks {
  state.marks[municipalityId] ??= {saved: [], recent: [], ticked: []};
  return state.marks[municipalityId];
}

export const charterSlice = createSlice({
  name: 'charter',
  initialState,
  reducers: {
    charterOpened(
      state,
      {payload}: PayloadAction<{id: string; charter: CityCharter}>,
    ) {
      // Frozen at the top, Immer does not walk its thousands of services.
      state.open[payload.id] = Object.freeze(payload.charter);
    },
    chartersKept(state, {payload}: PayloadAction<KeptCharter[]>) {
      state.kept = payload;
    },
    charterCityChosen(state, {payload}: PayloadAction<string>) {
      state.chosenId = payload;
    },
    serviceSeen(state, {payload}: PayloadAction<ServiceKey>) {
      const marks = marksIn(state, payload.municipalityId);
      const others = marks.recent.filter(id => id !== payload.serviceId);
      marks.recent = [payload.serviceId, ...others].slice(0, MAX_RECENT);
    },
    savedToggled(state, {payload}: PayloadAction<ServiceKey>) {
      const {saved} = marksIn(state, payload.municipalityId);
      const at = saved.indexOf(payload.serviceId);
      if (at < 0) saved.unshift(payload.serviceId);
      else saved.splice(at, 1);
    },
    tickToggled(
      state,
      {payload}: PayloadAction<ServiceKey & {requirement: string}>,
    ) {
      const {municipalityId, serviceId, requirement} = payload;
      const {ticked} = marksIn(state, municipalityId);
      const at = ticked.findIndex(
        tick =>
          tick.serviceId === serviceId && tick.requirement === requirement,
      );
      if (at < 0) ticked.push({serviceId, requirement});
      else ticked.splice(at, 1);
    },
  },
  selectors: {
    selectKept: state => state.kept,
    selectChosenId: state => state.chosenId,
    selectCharter: (state, id: string): CityCharter | undefined =>
      state.open[id],
    selectMarks: (state, id: string): Marks => state.marks[id] ?? NO_MARKS,
  },
});

export const {
  charterOpened,
  chartersKept,
  charterCityChosen,
  serviceSeen,
  savedToggled,
  tickToggled,
} = charterSlice.actions;
export const {selectKept, selectChosenId, selectCharter, selectMarks} =
  charterSlice.selectors;
