import { buildTimelineSteps } from './timelineSteps';

const EVENTS = [
  { to: 'posted', at: 1000 },
  { to: 'accepted', at: 2000 },
];

test('marks the steps before, at and after the current status', () => {
  expect(buildTimelineSteps('accepted', EVENTS).slice(0, 3)).toEqual([
    { status: 'posted', state: 'completed', at: 1000 },
    { status: 'accepted', state: 'current', at: 2000 },
    { status: 'on_the_way', state: 'upcoming', at: null },
  ]);
});

test('a cancelled task omits the steps that it never reached', () => {
  const steps = buildTimelineSteps('cancelled', [...EVENTS, { to: 'cancelled', at: 3000 }]);

  expect(steps.map(({ status }) => status)).toEqual(['posted', 'accepted', 'cancelled']);
});
