import type { School } from './connect';
import type { SchoolPlan } from './plan';

/** Adds one topic's past to a school: a few weeks for the demo, a semester for the benchmark's large school. */
export type History = (school: School, plan: SchoolPlan, size: { weeks: number; large: boolean }) => Promise<void>;
