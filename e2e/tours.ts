/**
 * For each feature, the testIDs that open its screens and sheets in turn, starting on Home with
 * the large data. Each line returns to where the next one starts.
 */
const TOUR_SCRIPTS = {
  calculator: `
    home-resume requirement sheet-close calculator-stats sheet-close key-status sheet-close
    notes-javelin sheet-close row-javelin key-imperial sheet-close age-grading sheet-close
    calculator-menu menu-about sheet-close calculator-menu menu-timing sheet-close
    calculator-menu menu-save sheet-close calculator-menu menu-sets sheet-close
    mode-targets target-total sheet-close fill-targets`,
  events: `
    home-tile-calculators category-masters category-national choose-country sheet-close
    category-other event-icosathlon-men`,
  reverse: `
    home-tile-reverse key-7 key-0 key-0 key-enter discipline-1500m show-scoring-table sheet-close
    reverse-event`,
  competitions: `
    home-tile-calculators open-competitions competition-create sheet-close competition-row-schools
    competition-share sheet-close competition-edit sheet-close enter-next-marks
    bib-search sheet-close competition-tab-athletes athletes-add sheet-close
    athletes-paste sheet-close athletes-copy`,
  records: `
    home-tile-records record-add record-mark sheet-close record-discipline sheet-close sheet-close
    tab-Setups tab-Cues tab-Medications declaration-open sheet-close tab-Schedule
    tab-History history-subject sheet-close tab-Progression`,
  training: `
    home-tile-training calendar-next schedule-add sheet-close
    training-sessions session-new new-weight item-add sheet-close header-back
    training-tools tool-generator header-back tool-analysis analysis-menu splits-import sheet-close
    splits-add`,
  timers: `
    home-tile-timers stopwatch-history stopwatch-run sheet-close header-back
    tab-RepeatTimer interval-0 sheet-close tab-CircuitTimer saved-circuits sheet-close
    tab-SprintStart tab-ReactionTrainer`,
  reference: `
    home-tile-reference tab-Implements implement-shot-put sheet-close tab-EventOrder tab-Rules`,
  profile: `
    home-tile-profile default-edition sheet-close export sheet-close delete-all sheet-close
    about libraries`,
};

export const TOURS = Object.entries(TOUR_SCRIPTS).map(([feature, script]) => ({
  feature,
  testIds: script.trim().split(/\s+/),
}));
