/** Something that the operator must put right. It is printed as its message alone, with no stack. */
export class StartupProblem extends Error {}
