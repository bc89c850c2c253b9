/** Returns a copy of `members` without `member` if it was present, and with it otherwise. */
export function toggleMember<Member>(members: Iterable<Member>, member: Member): Set<Member> {
  const newMembers = new Set(members);
  if (!newMembers.delete(member)) {
    newMembers.add(member);
  }
  return newMembers;
}
