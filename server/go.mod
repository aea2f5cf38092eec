module duedam/server

go 1.26.8
