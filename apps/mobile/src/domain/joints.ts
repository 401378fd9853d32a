import type { Flare } from './records';
import { capitalizeText } from './text';

export type Joint = Flare['joints'][number];

export const sides = ['left', 'right'] as const;

export const jointSites = [
  'big_toe',
  'other_toes',
  'midfoot',
  'heel',
  'ankle',
  'knee',
  'hip',
  'fingers',
  'thumb',
  'wrist',
  'elbow',
  'shoulder',
] as const;

export type Side = (typeof sides)[number];

/** A joint without its side. */
export type JointSite = (typeof jointSites)[number];

export const commonJointSites: readonly JointSite[] = ['big_toe', 'midfoot', 'ankle', 'knee'];

export function getJoint(side: Side, site: JointSite): Joint {
  return `${side}_${site}`;
}

/** Returns "Left knee, left ankle". */
export function formatJoints(joints: readonly (Joint | JointSite)[]): string {
  return capitalizeText(joints.join(', ').replaceAll('_', ' '));
}
