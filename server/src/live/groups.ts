/** Sets of members by key. A key with no members takes no room. */
export class Groups<Member> {
  private readonly members = new Map<string, Set<Member>>();

  add(key: string, member: Member): void {
    this.members.set(key, (this.members.get(key) ?? new Set<Member>()).add(member));
  }

  delete(key: string, member: Member): void {
    const group = this.members.get(key);
    if (group?.delete(member) && group.size === 0) this.members.delete(key);
  }

  has(key: string): boolean {
    return this.members.has(key);
  }

  of(key: string): Member[] {
    return [...(this.members.get(key) ?? [])];
  }
}
