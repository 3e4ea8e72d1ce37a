/** A browser has no announcements. It reads what has the role `status`. */
export function speak() {}
