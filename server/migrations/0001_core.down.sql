DROP TABLE media, updates, issues, areas, accounts, hospitals;

DROP FUNCTION extract_search_words, create_issue_sequence, allocate_issue_number,
    get_issue_sequence_name;
