-- Every table inherits this. Server defaults vary, and MySQL's own folding equates ハ, バ and パ.
ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
