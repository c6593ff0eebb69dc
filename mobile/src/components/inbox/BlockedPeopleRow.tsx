// TODO(social): a ListRow in Settings that leads to the blocked people.
export function BlockedPeopleRow() {
  return null;
}
