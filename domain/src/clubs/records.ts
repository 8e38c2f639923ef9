export interface ClubMember {
  id: string;
  club_id: string;
  student_id: string;
}

export interface ClubsCollections {
  club_members: ClubMember;
}
