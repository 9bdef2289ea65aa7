import { offsetPosition } from '@hiking/domain/geo';
import { TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { getInitials } from './member-appearance';
import { clusterMembers } from './member-clusters';

describe('members who are 50 m apart', () => {
  function listOtherMemberCounts(statuses, zoom) {
    const members = statuses.map((status, index) => ({
      status,
      fix: offsetPosition(TRACK_ORIGIN, index * 50, 0),
    }));
    return clusterMembers(members, zoom).map(({ otherMemberCount }) => otherMemberCount);
  }

  test('share one marker at zoom 12', () => {
    expect(listOtherMemberCounts(['ok', 'ok', 'ok'], 12)).toEqual([2]);
  });

  test('have separate markers at zoom 17', () => {
    expect(listOtherMemberCounts(['ok', 'ok'], 17)).toEqual([0, 0]);
  });

  test('have separate markers when their statuses differ', () => {
    expect(listOtherMemberCounts(['offRoute', 'ok'], 12)).toEqual([0, 0]);
  });

  test('have separate markers when both have sent an SOS', () => {
    expect(listOtherMemberCounts(['sos', 'sos'], 12)).toEqual([0, 0]);
  });
});

test.each([
  ['Hiker B', 'HB'],
  ['hiker', 'H'],
  ['등산객', '산객'],
  ['登山者', '登山'],
])('abbreviates %s as %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
