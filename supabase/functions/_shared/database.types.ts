// Generated from the migrations by `npm run db:types`.

export type Json = string | number | boolean | null | { [key: string]: Json | undefined } | Json[];

export type Database = {
  public: {
    Tables: {
      accounts: {
        Row: {
          auth_subject: string;
          created_at: string;
          deletion_requested_at: string | null;
          display_name: string;
          id: string;
          pin_hash: string | null;
          role: Database['public']['Enums']['account_role'];
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          auth_subject: string;
          created_at?: string;
          deletion_requested_at?: string | null;
          display_name: string;
          id: string;
          pin_hash?: string | null;
          role: Database['public']['Enums']['account_role'];
          updated_at?: string;
        };
        Update: {
          auth_subject?: string;
          created_at?: string;
          deletion_requested_at?: string | null;
          display_name?: string;
          id?: string;
          pin_hash?: string | null;
          role?: Database['public']['Enums']['account_role'];
          updated_at?: string;
        };
        Relationships: [];
      };
      activities: {
        Row: {
          area_key: string;
          content_url: string;
          curriculum_codes: string[];
          difficulty: number;
          id: string;
          letter_pairs: string[];
          max_level: number;
          min_level: number;
          minutes: number;
          preview_urls: string[];
          printable_pdf_url: string | null;
          retired: boolean;
          school_years: Database['public']['Enums']['school_year'][];
          subskills: string[];
          title: string;
          type: Database['public']['Enums']['activity_type'];
        };
        ComputedFields: never;
        Insert: {
          area_key: string;
          content_url: string;
          curriculum_codes?: string[];
          difficulty: number;
          id: string;
          letter_pairs?: string[];
          max_level: number;
          min_level: number;
          minutes: number;
          preview_urls?: string[];
          printable_pdf_url?: string | null;
          retired?: boolean;
          school_years: Database['public']['Enums']['school_year'][];
          subskills?: string[];
          title: string;
          type: Database['public']['Enums']['activity_type'];
        };
        Update: {
          area_key?: string;
          content_url?: string;
          curriculum_codes?: string[];
          difficulty?: number;
          id?: string;
          letter_pairs?: string[];
          max_level?: number;
          min_level?: number;
          minutes?: number;
          preview_urls?: string[];
          printable_pdf_url?: string | null;
          retired?: boolean;
          school_years?: Database['public']['Enums']['school_year'][];
          subskills?: string[];
          title?: string;
          type?: Database['public']['Enums']['activity_type'];
        };
        Relationships: [
          {
            foreignKeyName: 'activities_area_key_fkey';
            columns: ['area_key'];
            isOneToOne: false;
            referencedRelation: 'skill_areas';
            referencedColumns: ['key'];
          },
        ];
      };
      area_results: {
        Row: {
          area_key: string;
          assessment_id: string;
          level: number;
          percent_correct: number;
        };
        ComputedFields: never;
        Insert: {
          area_key: string;
          assessment_id: string;
          level: number;
          percent_correct: number;
        };
        Update: {
          area_key?: string;
          assessment_id?: string;
          level?: number;
          percent_correct?: number;
        };
        Relationships: [
          {
            foreignKeyName: 'area_results_area_key_fkey';
            columns: ['area_key'];
            isOneToOne: false;
            referencedRelation: 'skill_areas';
            referencedColumns: ['key'];
          },
          {
            foreignKeyName: 'area_results_assessment_id_fkey';
            columns: ['assessment_id'];
            isOneToOne: false;
            referencedRelation: 'assessments';
            referencedColumns: ['id'];
          },
        ];
      };
      assessments: {
        Row: {
          child_id: string;
          completed_at: string | null;
          current_index: number;
          form: Database['public']['Enums']['quiz_form'];
          id: string;
          item_ids: string[];
          kind: Database['public']['Enums']['assessment_kind'];
          school_year: Database['public']['Enums']['school_year'];
          started_at: string;
          status: Database['public']['Enums']['assessment_status'];
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          child_id: string;
          completed_at?: string | null;
          current_index?: number;
          form: Database['public']['Enums']['quiz_form'];
          id?: string;
          item_ids: string[];
          kind: Database['public']['Enums']['assessment_kind'];
          school_year: Database['public']['Enums']['school_year'];
          started_at?: string;
          status?: Database['public']['Enums']['assessment_status'];
          updated_at?: string;
        };
        Update: {
          child_id?: string;
          completed_at?: string | null;
          current_index?: number;
          form?: Database['public']['Enums']['quiz_form'];
          id?: string;
          item_ids?: string[];
          kind?: Database['public']['Enums']['assessment_kind'];
          school_year?: Database['public']['Enums']['school_year'];
          started_at?: string;
          status?: Database['public']['Enums']['assessment_status'];
          updated_at?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'assessments_child_id_fkey';
            columns: ['child_id'];
            isOneToOne: false;
            referencedRelation: 'children';
            referencedColumns: ['id'];
          },
        ];
      };
      children: {
        Row: {
          avatar_key: string;
          changed_in: unknown;
          class_id: string | null;
          created_at: string;
          id: string;
          nickname: string;
          owner_id: string;
          school_year: Database['public']['Enums']['school_year'];
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          avatar_key: string;
          changed_in?: unknown;
          class_id?: string | null;
          created_at?: string;
          id?: string;
          nickname: string;
          owner_id?: string;
          school_year: Database['public']['Enums']['school_year'];
          updated_at?: string;
        };
        Update: {
          avatar_key?: string;
          changed_in?: unknown;
          class_id?: string | null;
          created_at?: string;
          id?: string;
          nickname?: string;
          owner_id?: string;
          school_year?: Database['public']['Enums']['school_year'];
          updated_at?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'children_class_id_fkey';
            columns: ['class_id'];
            isOneToOne: false;
            referencedRelation: 'class_groups';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'children_owner_id_fkey';
            columns: ['owner_id'];
            isOneToOne: false;
            referencedRelation: 'accounts';
            referencedColumns: ['id'];
          },
        ];
      };
      class_groups: {
        Row: {
          changed_in: unknown;
          created_at: string;
          id: string;
          name: string;
          owner_id: string;
          school_year: Database['public']['Enums']['school_year'];
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          changed_in?: unknown;
          created_at?: string;
          id?: string;
          name: string;
          owner_id?: string;
          school_year: Database['public']['Enums']['school_year'];
          updated_at?: string;
        };
        Update: {
          changed_in?: unknown;
          created_at?: string;
          id?: string;
          name?: string;
          owner_id?: string;
          school_year?: Database['public']['Enums']['school_year'];
          updated_at?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'class_groups_owner_id_fkey';
            columns: ['owner_id'];
            isOneToOne: false;
            referencedRelation: 'accounts';
            referencedColumns: ['id'];
          },
        ];
      };
      plan_items: {
        Row: {
          activity_id: string;
          area_key: string;
          child_id: string;
          completed_at: string | null;
          id: string;
          mode: Database['public']['Enums']['plan_item_mode'] | null;
          ms_taken: number | null;
          priority: number;
          reason: NonNullable<Json>;
          score: number | null;
          status: Database['public']['Enums']['plan_item_status'];
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          activity_id: string;
          area_key: string;
          child_id: string;
          completed_at?: string | null;
          id?: string;
          mode?: Database['public']['Enums']['plan_item_mode'] | null;
          ms_taken?: number | null;
          priority?: number;
          reason?: NonNullable<Json>;
          score?: number | null;
          status?: Database['public']['Enums']['plan_item_status'];
          updated_at?: string;
        };
        Update: {
          activity_id?: string;
          area_key?: string;
          child_id?: string;
          completed_at?: string | null;
          id?: string;
          mode?: Database['public']['Enums']['plan_item_mode'] | null;
          ms_taken?: number | null;
          priority?: number;
          reason?: NonNullable<Json>;
          score?: number | null;
          status?: Database['public']['Enums']['plan_item_status'];
          updated_at?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'plan_items_activity_id_fkey';
            columns: ['activity_id'];
            isOneToOne: false;
            referencedRelation: 'activities';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'plan_items_area_key_fkey';
            columns: ['area_key'];
            isOneToOne: false;
            referencedRelation: 'skill_areas';
            referencedColumns: ['key'];
          },
          {
            foreignKeyName: 'plan_items_child_id_fkey';
            columns: ['child_id'];
            isOneToOne: false;
            referencedRelation: 'children';
            referencedColumns: ['id'];
          },
        ];
      };
      quiz_items: {
        Row: {
          answer: NonNullable<Json>;
          area_key: string;
          curriculum_codes: string[];
          difficulty: number;
          form: Database['public']['Enums']['quiz_form'] | null;
          id: string;
          kind: Database['public']['Enums']['quiz_item_kind'];
          options: NonNullable<Json>;
          prompt_audio_url: string;
          retired: boolean;
          school_years: Database['public']['Enums']['school_year'][];
          slot: number;
          subskill: string;
          summary: string;
        };
        ComputedFields: never;
        Insert: {
          answer: NonNullable<Json>;
          area_key: string;
          curriculum_codes?: string[];
          difficulty: number;
          form?: Database['public']['Enums']['quiz_form'] | null;
          id: string;
          kind: Database['public']['Enums']['quiz_item_kind'];
          options: NonNullable<Json>;
          prompt_audio_url: string;
          retired?: boolean;
          school_years: Database['public']['Enums']['school_year'][];
          slot?: number;
          subskill: string;
          summary?: string;
        };
        Update: {
          answer?: NonNullable<Json>;
          area_key?: string;
          curriculum_codes?: string[];
          difficulty?: number;
          form?: Database['public']['Enums']['quiz_form'] | null;
          id?: string;
          kind?: Database['public']['Enums']['quiz_item_kind'];
          options?: NonNullable<Json>;
          prompt_audio_url?: string;
          retired?: boolean;
          school_years?: Database['public']['Enums']['school_year'][];
          slot?: number;
          subskill?: string;
          summary?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'quiz_items_area_key_fkey';
            columns: ['area_key'];
            isOneToOne: false;
            referencedRelation: 'skill_areas';
            referencedColumns: ['key'];
          },
        ];
      };
      responses: {
        Row: {
          answer: NonNullable<Json>;
          assessment_id: string;
          correct: boolean;
          id: string;
          item_id: string;
          ms_taken: number;
          updated_at: string;
        };
        ComputedFields: never;
        Insert: {
          answer: NonNullable<Json>;
          assessment_id: string;
          correct: boolean;
          id?: string;
          item_id: string;
          ms_taken: number;
          updated_at?: string;
        };
        Update: {
          answer?: NonNullable<Json>;
          assessment_id?: string;
          correct?: boolean;
          id?: string;
          item_id?: string;
          ms_taken?: number;
          updated_at?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'responses_assessment_id_fkey';
            columns: ['assessment_id'];
            isOneToOne: false;
            referencedRelation: 'assessments';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'responses_item_id_fkey';
            columns: ['item_id'];
            isOneToOne: false;
            referencedRelation: 'quiz_items';
            referencedColumns: ['id'];
          },
        ];
      };
      skill_areas: {
        Row: {
          curriculum_codes: string[];
          key: string;
          name: string;
        };
        ComputedFields: never;
        Insert: {
          curriculum_codes?: string[];
          key: string;
          name: string;
        };
        Update: {
          curriculum_codes?: string[];
          key?: string;
          name?: string;
        };
        Relationships: [];
      };
      tombstones: {
        Row: {
          changed_in: unknown;
          id: string;
          owner_id: string;
          replaced: boolean;
        };
        ComputedFields: never;
        Insert: {
          changed_in?: unknown;
          id: string;
          owner_id?: string;
          replaced?: boolean;
        };
        Update: {
          changed_in?: unknown;
          id?: string;
          owner_id?: string;
          replaced?: boolean;
        };
        Relationships: [
          {
            foreignKeyName: 'tombstones_owner_id_fkey';
            columns: ['owner_id'];
            isOneToOne: false;
            referencedRelation: 'accounts';
            referencedColumns: ['id'];
          },
        ];
      };
    };
    Views: {
      [_ in never]: never;
    };
    Functions: {
      abandon_expired_assessments: { Args: Record<PropertyKey, never>; Returns: number };
      erase_due_accounts: {
        Args: { skipped_ids: string[] };
        Returns: {
          account_id: string;
          failure: string;
        }[];
      };
      is_account_gone: { Args: { account_id: string }; Returns: boolean };
      pull_changes: { Args: { after_child?: string; since?: string }; Returns: Json };
      read_plan_sources: { Args: { account: string; child: string }; Returns: Json };
      save_plan: { Args: { child: string; outcome: Json; revision: string }; Returns: Json };
    };
    Enums: {
      account_role: 'parent' | 'teacher';
      activity_type: 'game' | 'book' | 'song' | 'text';
      assessment_kind: 'initial' | 'reassessment';
      assessment_status: 'inProgress' | 'completed' | 'abandoned';
      plan_item_mode: 'digital' | 'printed';
      plan_item_status: 'recommended' | 'inProgress' | 'done' | 'skipped';
      quiz_form: 'A' | 'B';
      quiz_item_kind: 'choice' | 'tiles' | 'adultScored';
      school_year: 'pre' | 'y1' | 'y2' | 'y3';
    };
    CompositeTypes: {
      [_ in never]: never;
    };
  };
};

type DatabaseWithoutInternals = Omit<Database, '__InternalSupabase'>;

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, 'public'>];

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    keyof (DefaultSchema['Tables'] & DefaultSchema['Views']) | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends { schema: keyof DatabaseWithoutInternals }
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])[TableName] extends {
      Row: infer R;
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema['Tables'] & DefaultSchema['Views'])
    ? (DefaultSchema['Tables'] & DefaultSchema['Views'])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R;
      }
      ? R
      : never
    : never;

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends
    keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends { schema: keyof DatabaseWithoutInternals }
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Insert: infer I;
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I;
      }
      ? I
      : never
    : never;

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends
    keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends { schema: keyof DatabaseWithoutInternals }
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Update: infer U;
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U;
      }
      ? U
      : never
    : never;

export type Enums<
  DefaultSchemaEnumNameOrOptions extends
    keyof DefaultSchema['Enums'] | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums']
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends { schema: keyof DatabaseWithoutInternals }
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums'][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema['Enums']
    ? DefaultSchema['Enums'][DefaultSchemaEnumNameOrOptions]
    : never;

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    keyof DefaultSchema['CompositeTypes'] | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes']
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends { schema: keyof DatabaseWithoutInternals }
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes'][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema['CompositeTypes']
    ? DefaultSchema['CompositeTypes'][PublicCompositeTypeNameOrOptions]
    : never;

export const Constants = {
  public: {
    Enums: {
      account_role: ['parent', 'teacher'],
      activity_type: ['game', 'book', 'song', 'text'],
      assessment_kind: ['initial', 'reassessment'],
      assessment_status: ['inProgress', 'completed', 'abandoned'],
      plan_item_mode: ['digital', 'printed'],
      plan_item_status: ['recommended', 'inProgress', 'done', 'skipped'],
      quiz_form: ['A', 'B'],
      quiz_item_kind: ['choice', 'tiles', 'adultScored'],
      school_year: ['pre', 'y1', 'y2', 'y3'],
    },
  },
} as const;
