export function toPersonSummary(user) {
  return {
    id: user.id,
    email: user.email,
    fullName: user.fullName,
    role: user.role,
    state: user.state,
    phone: user.phone,
    enrolmentId: user.enrolmentId,
    verificationState: user.verificationState,
    deletionRequestedAt: user.deletionRequestedAt,
  };
}
