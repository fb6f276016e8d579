import { withoutDirectionMarks } from '@tea/core/input/cleanText';

/** Every view of a rendered iOS or Android layout, top down. */
export const viewsOf = (view) => [
  view,
  ...[view.children ?? view.props.children ?? []].flat().filter(Boolean).flatMap(viewsOf),
];

export const textsOf = (view) =>
  viewsOf(view).flatMap(({ props }) => (props.text ? withoutDirectionMarks(props.text) : []));
