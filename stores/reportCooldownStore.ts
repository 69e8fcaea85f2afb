import { createStore, type StoreApi } from 'zustand';

export interface ReportCooldownState {
  /** When the member can next report, by rest area id. It is for display only: the server enforces the limit. */
  endsAtMsByRestAreaId: Record<string, number>;
  setCooldown(restAreaId: string, endsAtMs: number): void;
}

export type ReportCooldownStore = StoreApi<ReportCooldownState>;

export function createReportCooldownStore(): ReportCooldownStore {
  return createStore<ReportCooldownState>()((set, get) => ({
    endsAtMsByRestAreaId: {},
    setCooldown: (restAreaId, endsAtMs) =>
      set({ endsAtMsByRestAreaId: { ...get().endsAtMsByRestAreaId, [restAreaId]: endsAtMs } }),
  }));
}
