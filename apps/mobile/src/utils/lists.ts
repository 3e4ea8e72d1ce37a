export const toggled = <Member>(members: readonly Member[], member: Member) =>
  members.includes(member)
    ? members.filter(other => other !== member)
    : [...members, member];
