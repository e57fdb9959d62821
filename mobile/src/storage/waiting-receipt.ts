/** A change to an expense's receipt that the server has not taken yet. */
export interface WaitingReceipt {
  expenseId: string;
  /** Null for a removal. The file goes by name, because iOS moves the app's folder in an update. */
  photo: { url: string; fileName: string } | null;
  /** The earlier photos, any of which may be on the server. A removal takes away only these. */
  replacedUrls: string[];
  /** Why it cannot go up. It then waits for the person to decide. */
  refusal: string | null;
}
